// One shared instance, because String.prototype.localeCompare is slow on Hermes.
const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

export function compareNames(left, right) {
    return NAME_COLLATOR.compare(left, right);
}
