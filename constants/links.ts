export const ALLOWANCES_INFO_URL =
  'https://www.usga.org/content/usga/home-page/handicapping/roh/Content/rules/Appendix%20C%20Handicap%20Allowances.htm';
