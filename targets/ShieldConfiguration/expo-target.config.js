module.exports = require('../screen-time-target')('shield-configuration');
