// Keys in sessionStorage, which is per tab, so that each tab acts as one phone.
export const TOKEN_KEY = 'crewdueToken';
export const AIRPLANE_MODE_KEY = 'crewdueAirplaneMode';
