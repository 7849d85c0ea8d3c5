const { default: Sequencer } = require('@jest/test-sequencer');
const { partition } = require('es-toolkit');

/**
 * Babel takes a minute over the app for each platform. One file of each goes first and fills the
 * cache, or every worker would do that same work at once.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    const [onPhone, onNode] = partition(super.sort(tests), ({ path }) => path.endsWith('.tsx'));
    const [first, rest] = partition(onPhone, ({ path }) => /acceptance.signIn/.test(path));
    return [...first, ...onNode, ...rest];
  }
};
