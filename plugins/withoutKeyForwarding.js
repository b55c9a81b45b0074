const { CodeGenerator, withMainApplication } = require("expo/config-plugins");

const INTERCEPTOR_SOURCE = `    com.facebook.react.modules.network.NetworkingModule.setCustomClientBuilder { builder ->
      builder.addNetworkInterceptor(okhttp3.Interceptor { chain ->
        val firstUrl = chain.call().request().url
        val url = chain.request().url
        val request = chain.request().newBuilder()
        if (url.scheme != firstUrl.scheme || url.host != firstUrl.host || url.port != firstUrl.port) {
          request.removeHeader("api_key").removeHeader("apikey").removeHeader("X-API-Key")
        }
        chain.proceed(request.build())
      })
    }`;

/** Removes the key headers when Android follows a redirect to another origin. React Native does so itself on iOS. */
module.exports = function withoutKeyForwarding(config) {
  return withMainApplication(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: INTERCEPTOR_SOURCE,
      tag: "key-header-interceptor",
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: "//",
    }).contents;
    return modConfig;
  });
};
