export default {
  name: "Everyhand",
  slug: "everyhand",
  scheme: "everyhand",
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { output: "single" },
};
