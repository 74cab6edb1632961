module.exports = { ...require('../jest.config'), testTimeout: 120_000, maxWorkers: 1 };
