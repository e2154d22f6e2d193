import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { COLOR_SCHEMES } from '../constants/colors.js';

export const ColorSchemeContext = createContext('light');

export function useColors() {
    return COLOR_SCHEMES[use(ColorSchemeContext)];
}

/** Builds one style sheet per colour scheme, and returns a hook that selects the current one. */
export function createStylesHook(buildStyles) {
    const styleSheets = {
        light: StyleSheet.create(buildStyles(COLOR_SCHEMES.light)),
        dark: StyleSheet.create(buildStyles(COLOR_SCHEMES.dark)),
    };
    return function useStyles() {
        return styleSheets[use(ColorSchemeContext)];
    };
}
