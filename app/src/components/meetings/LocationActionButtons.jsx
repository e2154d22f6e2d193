import { LOCATION_ACTIONS } from '../../constants/meetingLabels.js';
import { AppButton } from '../AppButton.jsx';
import { openLocationAction } from './locationCommands.js';

/** One button per action of a parsed location. Its label includes the host or number that it opens. */
export function LocationActionButtons({ actions, isPrimary }) {
    return actions.map((action, index) => (
        <AppButton
            key={action.url}
            variant={isPrimary && index === 0 ? 'primary' : 'secondary'}
            icon={LOCATION_ACTIONS[action.type].icon}
            label={`${LOCATION_ACTIONS[action.type].verb} ${action.label}`}
            onPress={() => openLocationAction(action)}
        />
    ));
}
