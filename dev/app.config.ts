import path from 'node:path';

import { type ConfigContext, type ExpoConfig, getConfig } from 'expo/config';

/** The product's config, with the files that a dev server needs seen from this folder. */
export default function devAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { name, slug, scheme, version, orientation, userInterfaceStyle, web, extra } = getConfig(
    path.dirname(projectRoot),
  ).exp;
  return {
    name,
    slug,
    scheme,
    version,
    orientation,
    userInterfaceStyle,
    extra,
    web: { ...web, favicon: '../assets/favicon.png' },
  };
}
