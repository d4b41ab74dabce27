// These files let the app use this domain's passkeys and open its links.

export function buildAppleAssociation({ appleTeamId, appId }) {
  const appIds = appleTeamId ? [`${appleTeamId}.${appId}`] : [];
  return {
    applinks: {
      details: [{ appIDs: appIds, components: [{ '/': '/@*' }, { '/': '/web/open/*' }] }],
    },
    webcredentials: { apps: appIds },
  };
}

export function buildAndroidAssociation({ androidFingerprints, appId }) {
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: appId,
        sha256_cert_fingerprints: androidFingerprints.map((fingerprint) =>
          fingerprint.toUpperCase()
        ),
      },
    },
  ];
}
