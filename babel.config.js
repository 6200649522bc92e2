// Jest's iOS and Android presets do not find Expo's default by themselves.
module.exports = { presets: ['babel-preset-expo'] };
