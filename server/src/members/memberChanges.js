import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { normaliseUsername } from '@crewdue/domain/accounts/schemas';
import { collapseWhitespace, isStorableText } from '@crewdue/domain/text';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';

const emailSchema = z.email({ pattern: z.regexes.html5Email }).max(254).catch(null);

/** Returns `text` in E.164, or null if it is not a number that could receive an SMS. */
function normalisePhone(text, phoneRegion) {
    const phoneNumber = parsePhoneNumberFromString(text ?? '', phoneRegion ?? undefined);
    // An extension belongs to a switchboard, where someone else would read the message.
    return phoneNumber?.isPossible() && !phoneNumber.ext ? phoneNumber.number : null;
}

function buildMemberFields(account, phoneRegion) {
    const username = normaliseUsername(account.username);
    const displayName = collapseWhitespace(account.display_name ?? '');
    const phone = normalisePhone(account.phone, phoneRegion);
    return {
        crm_id: account.crm_id,
        username,
        display_name: displayName && isStorableText(displayName) ? displayName : username,
        email: emailSchema.parse(account.email?.trim()),
        // Some numbering plans allow more digits than E.164 does.
        phone: z.regexes.e164.test(phone) ? phone : null,
        is_admin: account.is_admin,
        active: true,
    };
}

/**
 * Returns the member rows that must be written for `members` to mirror `accounts`, matched by `crm_id`.
 *
 * A member whose username another account now holds is deactivated. If `isCompleteListing`, so is every member whose
 * account is absent.
 */
export function computeMemberChanges(members, accounts, { phoneRegion, isCompleteListing }) {
    const membersByCrmId = new Map(members.map((member) => [member.crm_id, member]));
    const mirroredMembers = accounts.map((account) => ({
        id: membersByCrmId.get(account.crm_id)?.id ?? randomUUID(),
        ...buildMemberFields(account, phoneRegion),
    }));

    const listedCrmIds = new Set(accounts.map((account) => account.crm_id));
    const listedUsernames = new Set();
    for (const { username } of mirroredMembers) {
        if (listedUsernames.has(username)) {
            throw new Error(`The account listing has more than one account with username "${username}"`);
        }
        listedUsernames.add(username);
    }

    const deactivatedMembers = members
        .filter((member) => member.active && !listedCrmIds.has(member.crm_id))
        .filter(
            (member) =>
                listedUsernames.has(normaliseUsername(member.username)) ||
                (isCompleteListing && member.crm_id !== null),
        )
        .map((member) => ({ ...member, active: false }));
    const changedMembers = mirroredMembers.filter(
        (member) => !isDeepStrictEqual(member, membersByCrmId.get(member.crm_id)),
    );
    return {
        createdMembers: changedMembers.filter((member) => !membersByCrmId.has(member.crm_id)),
        updatedMembers: changedMembers.filter((member) => membersByCrmId.has(member.crm_id)),
        deactivatedMembers,
    };
}
