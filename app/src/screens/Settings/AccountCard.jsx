import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { DetailRow } from '../../components/DetailRow.jsx';
import { MemberAvatar } from '../../components/MemberAvatar.jsx';
import { SPACING } from '../../constants/layout.js';
import { useSession } from '../../hooks/useSession.js';

export function AccountCard() {
    const { member, organisation } = useSession();
    return (
        <Card>
            <View style={styles.identityRow}>
                <MemberAvatar member={member} size={56} />
                <View style={styles.textBlock}>
                    <AppText variant="subtitle">{member.display_name}</AppText>
                    <AppText variant="caption" color="textSecondary">
                        {member.is_admin ? `Admin at ${organisation.name}` : organisation.name}
                    </AppText>
                </View>
            </View>
            <DetailRow icon="mail" label="Email address" value={member.email ?? 'Not set'} />
            <DetailRow icon="phone" label="Phone number" value={member.phone ?? 'Not set'} />
            <AppText variant="caption" color="textSecondary">
                These details come from your company’s CRM.
            </AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    identityRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    textBlock: { flex: 1 },
});
