export function setPushPermission(page, permission) {
    // An init script also runs on about:blank, which has no storage.
    return page.addInitScript(
        (value) => location.host && localStorage.setItem('crewduePushPermission', value),
        permission,
    );
}

export function dispatchPush(page, task, { wasTapped }) {
    const push = { title: task.title, body: 'Changed', target: { target_type: 'task', target_id: task.id }, wasTapped };
    return page.evaluate((detail) => window.dispatchEvent(new CustomEvent('crewdue:push', { detail })), push);
}
