import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { useEffect, useRef } from 'react';
import { createPortal } from 'react-dom';

const INPUT_MODES = {
    date: { pattern: 'yyyy-MM-dd', mapFields: ([year, month, date]) => ({ year, month: month - 1, date }) },
    time: { pattern: 'HH:mm', mapFields: ([hours, minutes]) => ({ hours, minutes, seconds: 0, milliseconds: 0 }) },
};

/** A modal dialog around the browser's own date or time input. It replaces only the fields of `mode` in `value`. */
export function DateTimePicker({ mode, value, label, onConfirm, onCancel }) {
    const dialogRef = useRef(null);
    const { pattern, mapFields } = INPUT_MODES[mode];

    useEffect(() => {
        dialogRef.current.showModal();
    }, []);

    function handleSubmit(event) {
        event.preventDefault();
        const numbers = new FormData(event.currentTarget).get(mode).split(/\D/).map(Number);
        onConfirm(set(value, mapFields(numbers)));
    }

    return createPortal(
        <dialog ref={dialogRef} className="picker" aria-label={`Choose a ${mode}`} onCancel={onCancel}>
            <form onSubmit={handleSubmit}>
                <label>
                    {label}
                    <input type={mode} name={mode} defaultValue={format(value, pattern)} required />
                </label>
                <div className="picker-actions">
                    <button type="button" onClick={onCancel}>
                        Cancel
                    </button>
                    <button type="submit">Done</button>
                </div>
            </form>
        </dialog>,
        document.body,
    );
}
