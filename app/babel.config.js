// The preset also adds the worklets plugin that the camera's frame processing needs.
module.exports = { presets: ['babel-preset-expo'] };
