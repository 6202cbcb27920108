module.exports = () => Promise.all([globalThis.server, ...globalThis.providers].map((each) => each.close()));
