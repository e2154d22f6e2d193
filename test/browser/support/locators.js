export function getButton(scope, name) {
    return scope.getByRole('button', { name, exact: true });
}

export function getTextbox(page, name) {
    return page.getByRole('textbox', { name, exact: true });
}

/** Screens that are lower in the stack stay in the document, hidden. */
export function getVisibleText(scope, text) {
    return scope.getByText(text, { exact: true }).filter({ visible: true });
}
