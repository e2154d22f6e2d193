const PRIMARY_COLOR = '#0E509E';
const DARK_SPLASH_COLOR = '#0B1F3A';

/** Permissions that the Expo template or a library declares, and that the app never uses. */
const UNUSED_ANDROID_PERMISSIONS = [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** Validates API_BASE_URL and returns it without a trailing slash. */
function parseReleaseApiBaseUrl(text = '') {
    const url = URL.canParse(text) ? new URL(text) : null;
    if (url?.protocol !== 'https:' || url.href !== url.origin + url.pathname) {
        throw new Error(
            `API_BASE_URL must be an https:// URL without credentials, a query or a fragment, received "${text}". ` +
                'For a development build, set APP_VARIANT=development.',
        );
    }
    return url.href.replace(/\/+$/, '');
}

export default function buildAppConfig() {
    const { API_BASE_URL, APP_ID, APP_VARIANT, GOOGLE_SERVICES_FILE } = process.env;
    const isDevelopment = APP_VARIANT === 'development';
    const appId = APP_ID || 'app.crewdue';

    return {
        name: 'Crewdue',
        slug: 'crewdue',
        platforms: ['ios', 'android'],
        orientation: 'portrait',
        userInterfaceStyle: 'automatic',
        primaryColor: PRIMARY_COLOR,
        icon: './assets/icon.png',
        extra: { apiBaseUrl: isDevelopment ? API_BASE_URL : parseReleaseApiBaseUrl(API_BASE_URL) },
        ios: {
            bundleIdentifier: appId,
            buildNumber: '1',
            config: { usesNonExemptEncryption: false },
            infoPlist: {
                NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment },
                // iOS shows this only if the server is on the phone's own network.
                NSLocalNetworkUsageDescription: 'Crewdue connects to your organisation’s server on this network.',
            },
        },
        android: {
            package: appId,
            versionCode: 1,
            allowBackup: false,
            blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
            googleServicesFile: GOOGLE_SERVICES_FILE || undefined,
            adaptiveIcon: {
                foregroundImage: './assets/adaptive-icon.png',
                monochromeImage: './assets/adaptive-icon.png',
                backgroundColor: PRIMARY_COLOR,
            },
        },
        plugins: [
            ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
            ['expo-secure-store', { faceIDPermission: false }],
            [
                'expo-notifications',
                {
                    icon: './assets/notification-icon.png',
                    color: PRIMARY_COLOR,
                    mode: isDevelopment ? 'development' : 'production',
                },
            ],
            [
                'expo-splash-screen',
                {
                    image: './assets/splash-icon.png',
                    imageWidth: 160,
                    backgroundColor: PRIMARY_COLOR,
                    dark: { image: './assets/splash-icon.png', backgroundColor: DARK_SPLASH_COLOR },
                },
            ],
        ],
    };
}
