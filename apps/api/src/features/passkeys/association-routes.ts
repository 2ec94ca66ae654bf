import type { FastifyInstance } from 'fastify';

import type { RelyingParty } from './relying-party';

const ANDROID_RELATIONS = ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'];

/** Serves the files from which iOS and Android learn that the app may use this domain's passkeys. */
export function registerAssociationRoutes(app: FastifyInstance, { appleAppId, androidApp }: RelyingParty): void {
  if (appleAppId !== undefined) {
    app.get('/.well-known/apple-app-site-association', { config: { access: 'public' } }, () => ({
      webcredentials: { apps: [appleAppId] },
    }));
  }
  if (androidApp) {
    const target = {
      namespace: 'android_app',
      package_name: androidApp.packageName,
      sha256_cert_fingerprints: androidApp.fingerprints,
    };
    app.get('/.well-known/assetlinks.json', { config: { access: 'public' } }, () => [
      { relation: ANDROID_RELATIONS, target },
    ]);
  }
}
