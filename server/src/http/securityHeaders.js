import { API_MARKER_HEADER } from '@crewdue/domain/apiMarker';
import helmet from 'helmet';

// Built once. The API serves only JSON, so nothing may be loaded or framed, and the headers for legacy browser
// plug-ins and for documents are off.
const applyHelmet = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: "'none'", frameAncestors: "'none'" } },
    xFrameOptions: { action: 'deny' },
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xPoweredBy: false,
    xXssProtection: false,
});

export function setSecurityHeaders(request, reply, done) {
    reply.header('cache-control', 'no-store');
    reply.header(API_MARKER_HEADER, '1');
    applyHelmet(request.raw, reply.raw, done);
}
