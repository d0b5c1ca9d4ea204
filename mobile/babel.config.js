export default { presets: ["babel-preset-expo"] };
