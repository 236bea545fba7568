module.exports = {
  type: "watch",
  name: "RimeboxWatch",
  displayName: "Rimebox",
  bundleIdentifier: ".watch",
  deploymentTarget: "10.0",
  icon: "../../assets/icon.png",
  colors: { $accent: "#4CC3EA" },
  frameworks: ["SwiftUI", "WatchConnectivity"],
};
