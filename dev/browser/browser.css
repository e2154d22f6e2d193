:root {
    color-scheme: light dark;
    background: light-dark(#dfe6ee, #05080f);
}

/* The body is the phone's screen. Containment also confines the fixed-position modals that are appended to it. */
body {
    max-width: 430px;
    margin-inline: auto !important;
    contain: paint;
    box-shadow: 0 0 40px rgb(15 23 42 / 18%);
}

.picker {
    box-sizing: border-box;
    width: min(300px, 100vw - 32px);
    padding: 24px;
    border: 0;
    border-radius: 24px;
    background: light-dark(#ffffff, #1e293b);
    color: light-dark(#1e293b, #f1f5f9);
    font:
        16px Poppins_500Medium,
        sans-serif;
}

.picker::backdrop {
    background: rgb(15 23 42 / 50%);
}

.picker input,
.picker button {
    box-sizing: border-box;
    width: 100%;
    min-height: 48px;
    border: 0;
    border-radius: 12px;
    background: none;
    color: inherit;
    font: inherit;
}

.picker input {
    margin-top: 12px;
    padding: 0 12px;
    border: 1.5px solid #8696a7;
}

.picker-actions {
    display: flex;
    gap: 12px;
    margin-top: 20px;
}

.picker button {
    cursor: pointer;
}

.picker button[type='submit'] {
    background: #0e509e;
    color: #ffffff;
}

/*
 * An inactive screen keeps its layout on a phone, but the navigators give it `display: none` on the web. FlashList would
 * then measure every row as 0 px high, and mount them all.
 */
#root div[style*='display: none'] {
    display: flex !important;
    visibility: hidden;
}
