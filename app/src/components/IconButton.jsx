import { Badge } from 'react-native-paper';
import { RADII } from '../constants/layout.js';
import { FONT_FAMILIES } from '../constants/typography.js';
import { createStylesHook } from '../hooks/useTheme.js';
import { AppIcon } from './AppIcon.jsx';
import { Touchable } from './Touchable.jsx';

const MAX_BADGE_COUNT = 99;

/** `label` is the accessible name, and must include `badgeCount` when there is one. */
export function IconButton({ icon, label, color = 'primary', badgeCount = 0, style, ...touchableProps }) {
    const styles = useStyles();
    return (
        <Touchable {...touchableProps} aria-label={label} style={[styles.button, style]}>
            <AppIcon name={icon} size={22} color={color} />
            {badgeCount > 0 && (
                <Badge aria-hidden size={18} allowFontScaling={false} style={styles.badge}>
                    {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                </Badge>
            )}
        </Touchable>
    );
}

const useStyles = createStylesHook((colors) => ({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
    badge: {
        position: 'absolute',
        top: 2,
        right: 0,
        fontFamily: FONT_FAMILIES.semiBold,
        fontSize: 11,
        lineHeight: 18,
        color: colors.onGradient,
        backgroundColor: colors.badge,
    },
}));
