import { WEEK_START_DAYS } from '@crewdue/domain/accounts/schemas';
import { isTimezoneName } from '@crewdue/domain/notifications/zonedTime';
import { isSupportedCountry } from 'libphonenumber-js/max';
import { z } from 'zod';
import { CommandError } from './runCommand.js';

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'silent'];
const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

// These values can hold credentials, so error messages omit them.
const SECRET_VARIABLE = /_URL|_KEY/;

// Each group turns one delivery channel on, and must be set completely or not at all.
const CHANNEL_VARIABLES = [
    ['SMTP_URL', 'EMAIL_FROM'],
    ['PUSH_RELAY_URL', 'PUSH_IOS_TOPIC'],
];

function buildVariableSchema(expectation, isValid = () => true) {
    const error = `must be ${expectation}`;
    return z.string({ error }).refine(isValid, { error, abort: true });
}

function buildChoiceSchema(choices) {
    const isChoice = (text) => choices.includes(text.toLowerCase());
    return buildVariableSchema(`one of ${choices.join(', ')}`, isChoice).toLowerCase();
}

function buildIntegerSchema(minimum, maximum) {
    const isInRange = (text) => /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum;
    return buildVariableSchema(`an integer from ${minimum} to ${maximum}`, isInRange).transform(Number);
}

function isHttpUrl(text) {
    return /^https?:\/\//i.test(text) && URL.canParse(text);
}

function isDatabaseUrl(text) {
    // A Unix socket URL has a user but no host, which the URL parser rejects.
    return /^postgres(ql)?:\/\//.test(text) && URL.canParse(text.replace('@/', '@localhost/'));
}

function isSenderAddress(text) {
    return /^([^<>]*<[^\s@<>,]+@[^\s@<>,]+>|[^\s@<>,]+@[^\s@<>,]+)$/.test(text);
}

function isUnambiguousTimezone(text) {
    // ICU also accepts abbreviations, and reads BST as Bangladesh.
    return isTimezoneName(text) && /\/|^UTC$/i.test(text);
}

function splitList(text) {
    return text.split(/[\s,]+/).filter(Boolean);
}

const addressListSchema = z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]));

const coreVariablesSchema = z.object({
    DATABASE_URL: buildVariableSchema('a URL such as postgres://user:password@host/database', isDatabaseUrl),
    ORGANISATION_NAME: buildVariableSchema("the organisation's name"),
    ORGANISATION_TIMEZONE: buildVariableSchema('an IANA timezone name such as Europe/London', isUnambiguousTimezone),
    HOST: buildVariableSchema('an IP address or a host name', (text) => /^[\w.:%-]+$/.test(text)).default('127.0.0.1'),
    PORT: buildIntegerSchema(1, 65535).default(3000),
    WEEK_START_DAY: buildChoiceSchema(WEEK_START_DAYS).default('monday'),
    DEFAULT_PHONE_REGION: buildVariableSchema('an ISO 3166-1 alpha-2 region such as GB', (text) =>
        isSupportedCountry(text.toUpperCase()),
    )
        .toUpperCase()
        .optional(),
    SMTP_URL: buildVariableSchema(
        'an smtp:// or smtps:// URL',
        (text) => /^smtps?:\/\/[^/]/.test(text) && URL.canParse(text),
    ).optional(),
    EMAIL_FROM: buildVariableSchema('an email address, or Name <address>', isSenderAddress).optional(),
    SMS_URL_TEMPLATE: buildVariableSchema(
        'an http:// or https:// URL that contains {to} and {text}',
        (text) => isHttpUrl(text) && text.includes('{to}') && text.includes('{text}'),
    ).optional(),
    PUSH_RELAY_URL: buildVariableSchema('an http:// or https:// URL', isHttpUrl).optional(),
    PUSH_IOS_TOPIC: buildVariableSchema("the iOS app's bundle identifier", (text) => /^[\w.-]+$/.test(text)).optional(),
    TRUST_PROXY: buildVariableSchema(
        'IP addresses or CIDR ranges narrower than /0, separated by commas',
        (text) => addressListSchema.safeParse(splitList(text)).success && !/\/0\b/.test(text),
    )
        .transform(splitList)
        .default(false),
    RATE_LIMIT_PER_MINUTE: buildIntegerSchema(1, Number.MAX_SAFE_INTEGER).default(600),
    LOG_LEVEL: buildChoiceSchema(LOG_LEVELS).default('info'),
});

const allVariablesSchema = coreVariablesSchema
    .extend({
        CRM_URL: buildVariableSchema(
            "EspoCRM's site URL, such as https://crm.example.com, without a username or password",
            (text) => isHttpUrl(text) && !new URL(text).username && !new URL(text).password,
        ),
        CRM_API_KEY: buildVariableSchema('the key of an EspoCRM API user', (text) => /^[!-~]+$/.test(text)),
        CRM_ALLOW_HTTP: buildChoiceSchema(['true', 'false']).default('false'),
    })
    .refine(
        ({ CRM_URL, CRM_ALLOW_HTTP }) => {
            const { protocol, hostname } = new URL(CRM_URL);
            return protocol === 'https:' || LOOPBACK_HOSTNAME.test(hostname) || CRM_ALLOW_HTTP === 'true';
        },
        { path: ['CRM_URL'], error: 'must use https: unless its host is loopback or CRM_ALLOW_HTTP is true' },
    );

function describeIssue({ path: [name], message }, variables) {
    if (variables[name] === undefined) {
        return `${name} is not set: it ${message}`;
    }
    return `${name} ${message}${SECRET_VARIABLE.test(name) ? '' : `, received ${JSON.stringify(variables[name])}`}`;
}

function describeIncompleteChannel(names, variables) {
    const setName = names.find((name) => variables[name]);
    const missingNames = setName ? names.filter((name) => !variables[name]) : [];
    return missingNames.map((name) => `${name} is not set: ${setName} requires it`);
}

/** Parses `env` with `schema`. Values are trimmed, and an empty value counts as unset. */
function parseVariables(schema, env) {
    const variables = Object.fromEntries(
        Object.keys(schema.shape).map((name) => [name, env[name]?.trim() || undefined]),
    );
    const result = schema.safeParse(variables);
    const errorMessages = [
        ...(result.error?.issues ?? []).map((issue) => describeIssue(issue, variables)),
        ...CHANNEL_VARIABLES.flatMap((names) => describeIncompleteChannel(names, variables)),
    ];
    if (errorMessages.length > 0) {
        throw new CommandError(errorMessages.join('\n'));
    }
    return result.data;
}

function buildCoreConfig(variables) {
    const { SMTP_URL, EMAIL_FROM, SMS_URL_TEMPLATE, PUSH_RELAY_URL, PUSH_IOS_TOPIC } = variables;
    return {
        databaseUrl: variables.DATABASE_URL,
        host: variables.HOST,
        port: variables.PORT,
        logLevel: variables.LOG_LEVEL,
        trustProxy: variables.TRUST_PROXY,
        rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
        organisation: {
            name: variables.ORGANISATION_NAME,
            timezone: variables.ORGANISATION_TIMEZONE,
            week_start_day: variables.WEEK_START_DAY,
            phone_region: variables.DEFAULT_PHONE_REGION ?? null,
        },
        email: SMTP_URL ? { smtpUrl: SMTP_URL, from: EMAIL_FROM } : null,
        sms: SMS_URL_TEMPLATE ? { urlTemplate: SMS_URL_TEMPLATE } : null,
        push: PUSH_RELAY_URL ? { relayUrl: PUSH_RELAY_URL, iosTopic: PUSH_IOS_TOPIC } : null,
    };
}

/** Validates every variable but the CRM's, for entry points that use no CRM. Throws a CommandError. */
export function loadCoreConfig(env) {
    return buildCoreConfig(parseVariables(coreVariablesSchema, env));
}

/** Validates every variable. Throws one CommandError that names each missing or malformed one. */
export function loadConfig(env) {
    const variables = parseVariables(allVariablesSchema, env);
    return { ...buildCoreConfig(variables), crm: { url: variables.CRM_URL, apiKey: variables.CRM_API_KEY } };
}
