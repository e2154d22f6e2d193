import {
    AlreadyExistsError,
    ConflictError,
    ForbiddenError,
    InvalidTransitionError,
    NotFoundError,
    ValidationError,
} from '@crewdue/server/errors';

export function getItem(itemsById, { actor, id }, canOpen, isPermitted = canOpen) {
    const item = itemsById.get(id);
    if (!item || !canOpen(actor, item)) {
        throw new NotFoundError(`Item ${id} does not exist or is not visible to member ${actor.id}`);
    }
    if (!isPermitted(actor, item)) {
        throw new ForbiddenError(`Member ${actor.id} may not make this change to item ${id}`);
    }
    return item;
}

/** A deleted item stays in its Map as null, so that its id remains taken. */
export function listItems(itemsById) {
    return [...itemsById.values()].filter(Boolean);
}

export function requireUnusedId(itemsById, id) {
    if (itemsById.has(id)) {
        throw new AlreadyExistsError(`id ${id} is taken`);
    }
}

export function requireActiveMembers({ members }, field, memberIds) {
    if (memberIds.some((memberId) => !members.get(memberId)?.active)) {
        throw new ValidationError(`${field} names an unknown or inactive member`, { [field]: 'member_unavailable' });
    }
}

export function requireCurrentVersion(item, updatedAt) {
    requireAllowedOutcome(item, updatedAt === item.updated_at ? 'allowed' : 'conflict');
}

export function requireAllowedOutcome(item, outcome) {
    if (outcome === 'conflict') {
        throw new ConflictError(`Item ${item.id} has changed`, item);
    }
    if (outcome === 'invalid_transition') {
        throw new InvalidTransitionError(`State "${item.state}" does not allow this change`);
    }
}
