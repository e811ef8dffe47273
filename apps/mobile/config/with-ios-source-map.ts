import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

/**
 * Makes an iOS release write a source map, as Android's does by default. Crash
 * reports need it, and Hermes then omits its debug data from the bundle.
 */
const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (projectConfig) => {
    projectConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(SRCROOT)/main.jsbundle.map"',
      'Release'
    );
    return projectConfig;
  });

export default withIosSourceMap;
