module.exports = require('../../backend/jest.config');
