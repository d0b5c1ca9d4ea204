// The tests use Reanimated's own mock, which runs no worklet, and compiling them takes a minute.
export default (api) => {
  const worklets = !api.env("test");
  return { presets: [["babel-preset-expo", { worklets, reanimated: worklets }]] };
};
