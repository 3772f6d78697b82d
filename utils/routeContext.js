/** The routes of app/, as Metro collects them for `ExpoRoot`. */
export default require.context('../app');
