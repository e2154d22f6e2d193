import { useController } from 'react-hook-form';
import { LabeledInput } from './LabeledInput.jsx';

/** A LabeledInput bound to the field `name` of a react-hook-form `control`. */
export function TextField({ control, name, rules, ...inputProps }) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name, rules });
    return (
        <LabeledInput
            ref={ref}
            value={value ?? ''}
            onChangeText={onChange}
            onBlur={onBlur}
            error={fieldState.error?.message}
            {...inputProps}
        />
    );
}
