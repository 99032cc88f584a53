const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build serves Lottie's player itself, so that nothing is fetched from a CDN.
config.resolver.assetExts.push('wasm');

// The demo swaps this one module, which is how stand-ins stay out of every other build.
if (process.env.CAIRNSTEP_PHONE === 'simulated') {
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, name === '@/app/App' ? '@/dev/demo/App' : name, platform);
}

module.exports = config;
