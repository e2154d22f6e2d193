import { createEspoCrmDirectory } from '@crewdue/server/integrations/espoCrm';
import { syncAccounts } from '@crewdue/server/members/accountSync';
import { startLoopbackCrm } from '../../support/loopbackCrm.js';
import { createTestServer } from '../../support/testServer.js';

/** Returns a test server that uses the real EspoCRM adapter. Its loopback `crm` runs on the same clock. */
export async function createCrmTestServer() {
    const crm = await startLoopbackCrm({ getTime: () => testServer.clock.now().getTime() });
    const testServer = await createTestServer({
        env: { TRUST_PROXY: '127.0.0.1', DEFAULT_PHONE_REGION: 'GB', LOG_LEVEL: 'silent' },
        now: '2030-01-01T00:00:00Z',
        accountDirectory: createEspoCrmDirectory(crm),
    }).catch(async (error) => {
        await crm.close();
        throw error;
    });

    return {
        ...testServer,
        crm,

        /** Detaches the existing members, clears the throttle, gives the CRM `users` and by default mirrors them. */
        async resetAccounts(users, { isSynced = true } = {}) {
            Object.assign(crm, { users, userReadLevel: 'all', intercept: null, failureTimes: [] });
            await testServer.pool.query(`
                DELETE FROM sign_in_attempts;
                UPDATE members SET active = false, crm_id = NULL;
                UPDATE organisations SET accounts_synced_at = NULL`);
            if (isSynced) {
                await syncAccounts(testServer);
            }
            crm.requests = [];
        },

        /** Signs in as the CRM `user`. `address` is the client's, and other options replace body fields. */
        signIn(user, { address = '192.0.2.1', ...fields } = {}) {
            const body = { username: user.userName, password: user.password, ...fields };
            return testServer.callApi(null, 'POST', '/auth/sign-in', { body, headers: { 'x-forwarded-for': address } });
        },

        async listMirroredMembers() {
            const { rows } = await testServer.pool.query(
                'SELECT *, xmin AS row_version FROM members WHERE crm_id IS NOT NULL ORDER BY username, active',
            );
            return rows;
        },

        async close() {
            await crm.close();
            await testServer.close();
        },
    };
}
