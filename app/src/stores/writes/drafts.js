const TEXT_FIELDS = ['title', 'description', 'project_name', 'location', 'notes', 'text'];
const MISSING_TARGET_CODES = ['not_found', 'target_not_created'];

/** Returns the texts in `write` that the member typed. */
export function listTypedTexts(write) {
    return TEXT_FIELDS.map((field) => write.body?.[field]).filter(Boolean);
}

/**
 * Returns the argument of `onEditAgain` for a rejected write: `{ targetType, targetId, draft }`, or `draftComment` in
 * place of `draft`. When the item does not exist there is no `targetId`, and the draft is that of a new item.
 */
export function buildEditAgainRequest({ targetType, targetId, action, title, body, error }) {
    const isTargetMissing = action === 'create' || MISSING_TARGET_CODES.includes(error.code);
    if (action === 'comment') {
        return isTargetMissing
            ? { targetType, draft: { title, description: body.text } }
            : { targetType, targetId, draftComment: body.text };
    }
    const { id: _id, updated_at: _updatedAt, occurred_at: _occurredAt, ...draft } = body;
    const { state: _state, ...newItemDraft } = { title, ...draft };
    return isTargetMissing ? { targetType, draft: newItemDraft } : { targetType, targetId, draft };
}
