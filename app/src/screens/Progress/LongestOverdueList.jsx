import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { AvatarStack } from '../../components/MemberAvatar.jsx';
import { SkeletonBlock } from '../../components/Skeleton.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { SPACING } from '../../constants/layout.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useNow } from '../../hooks/useNow.js';
import { useTaskList } from '../../hooks/useTasks.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { summariseMemberNames } from '../../utils/textFormats.js';
import { formatLateness } from './progressFormats.js';

const MAX_TASK_COUNT = 5;

/** The overdue tasks of `filter` with the earliest due times. `overdueCount` sizes the skeleton. */
export function LongestOverdueList({ filter, overdueCount }) {
    const styles = useStyles();
    const navigation = useNavigation();
    const now = useNow();
    const { membersById } = useMembers();
    const { status, items } = useTaskList({ ...filter, overdue: true }, { pageSize: MAX_TASK_COUNT });
    const skeletonCount = status === 'loading' ? Math.min(overdueCount, MAX_TASK_COUNT) : 0;
    if (items.length + skeletonCount === 0) {
        return null;
    }
    return (
        <View role="group" aria-label="Longest overdue" style={styles.list}>
            <AppText variant="captionMedium" color="textSecondary">
                Longest overdue
            </AppText>
            {Array.from({ length: skeletonCount }, (_, index) => (
                <View key={index} style={styles.task}>
                    <SkeletonBlock height={28} />
                </View>
            ))}
            {items.slice(0, MAX_TASK_COUNT).map((task, index) => (
                <Touchable
                    key={task.id}
                    onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
                    style={[styles.task, index > 0 && styles.dividedTask]}
                >
                    <View style={styles.textBlock}>
                        <AppText variant="bodyMedium" numberOfLines={2}>
                            {task.title}
                        </AppText>
                        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
                            <AppText variant="captionMedium" color="danger">
                                {formatLateness(task, now)}
                            </AppText>
                            {` · ${summariseMemberNames(task.assignee_ids, membersById)}`}
                        </AppText>
                    </View>
                    <AvatarStack memberIds={task.assignee_ids} membersById={membersById} />
                </Touchable>
            ))}
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    list: { marginBottom: -SPACING.sm },
    task: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 56, paddingVertical: SPACING.sm },
    dividedTask: { borderTopWidth: 1, borderTopColor: colors.border },
    textBlock: { flex: 1 },
}));
