const {AndroidConfig, withAndroidManifest} = require('expo/config-plugins');
const withXmlResource = require('./withXmlResource');

const RESOURCE_NAME = 'network_security_config';

const RELEASE_POLICY = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">127.0.0.1</domain>
  </domain-config>
</network-security-config>
`;

const DEBUG_POLICY = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
</network-security-config>
`;

/**
 * Lets the app call its own server over plain HTTP on loopback, and no other
 * host. Debug builds allow any host, because they load JavaScript from Metro.
 */
module.exports = function withLoopbackCleartext(config) {
  const policiesBySourceSet = {
    main: RELEASE_POLICY,
    debug: DEBUG_POLICY,
    debugOptimized: DEBUG_POLICY,
  };
  for (const [sourceSet, contents] of Object.entries(policiesBySourceSet)) {
    config = withXmlResource(config, {
      name: RESOURCE_NAME,
      contents,
      sourceSet,
    });
  }
  return withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};
