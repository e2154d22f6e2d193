import { memo } from 'react';
import { View } from 'react-native';
import { RADII } from '../constants/layout.js';
import { FONT_FAMILIES } from '../constants/typography.js';
import { createStylesHook, useColors } from '../hooks/useTheme.js';
import { deriveInitials } from '../utils/textFormats.js';
import { AppText } from './AppText.jsx';

const STACKED_AVATAR_SIZE = 30;
const MAX_STACKED_AVATAR_COUNT = 3;

function AvatarDisc({ text, size, backgroundColor, textColor, style }) {
    const styles = useStyles();
    const textSize = { fontSize: Math.round(size * 0.37), lineHeight: Math.round(size * 0.56) };
    return (
        <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }, style]}>
            <AppText allowFontScaling={false} color={textColor} style={[styles.text, textSize]}>
                {text}
            </AppText>
        </View>
    );
}

/** Decorative: the member's name must be rendered or announced beside it. `member` may be undefined. */
export const MemberAvatar = memo(function MemberAvatar({ member, size = 32, style }) {
    const colors = useColors();
    const backgroundColor = member?.active
        ? colors.avatars[parseInt(member.id.slice(-4), 16) % colors.avatars.length]
        : colors.border;
    return (
        <AvatarDisc
            text={deriveInitials(member?.display_name ?? '')}
            size={size}
            backgroundColor={backgroundColor}
            textColor={member?.active ? 'onGradient' : 'text'}
            style={style}
        />
    );
});

/** Up to three overlapping discs; the last is "+N" when there are more members. */
export function AvatarStack({ memberIds, membersById }) {
    const styles = useStyles();
    const colors = useColors();
    const visibleIds =
        memberIds.length > MAX_STACKED_AVATAR_COUNT ? memberIds.slice(0, MAX_STACKED_AVATAR_COUNT - 1) : memberIds;
    const hiddenCount = memberIds.length - visibleIds.length;
    return (
        <View style={styles.stack}>
            {visibleIds.map((memberId, index) => (
                <MemberAvatar
                    key={index}
                    member={membersById.get(memberId)}
                    size={STACKED_AVATAR_SIZE}
                    style={styles.stackedDisc}
                />
            ))}
            {hiddenCount > 0 && (
                <AvatarDisc
                    text={`+${hiddenCount}`}
                    size={STACKED_AVATAR_SIZE}
                    backgroundColor={colors.border}
                    style={styles.stackedDisc}
                />
            )}
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
    text: { fontFamily: FONT_FAMILIES.semiBold },
    stack: { flexDirection: 'row', paddingLeft: 3 },
    stackedDisc: { marginLeft: -3, borderWidth: 1.5, borderColor: colors.surface },
}));
