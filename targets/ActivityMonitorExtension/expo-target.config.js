module.exports = require('../screen-time-target')('device-activity-monitor');
