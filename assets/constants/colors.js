/** The colour tokens of the phone app and the web console. LOOK.md gives their roles. */
const colors = {
  background: '#1F1F1F',
  surface: '#272829',
  control: '#343638',
  recess: '#141414',
  text: '#FFFFFF',
  secondaryText: '#A9ACB0',
  textOnAccent: '#1F1F1F',
  accent: '#FFEB3B',
  sends: '#2196F3',
  danger: '#F44336',
  dangerText: '#FF8A80',
  success: '#66D17A',
  warning: '#FFC53D',
};

export const channelColors = [
  '#FF6B5E',
  '#FFA040',
  '#66D17A',
  '#3CD3C5',
  '#5AB0FF',
  '#B48CFF',
  '#FF8AC2',
  '#E9EAEC',
];

export default colors;
