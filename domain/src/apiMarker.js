/** On every response of the API, so that a client can tell it from that of a captive portal or a proxy. */
export const API_MARKER_HEADER = 'crewdue-api';
