/** The engineer PIN of `npm run dev` and of the tests. */
module.exports = {TEST_PIN: '1234'};
