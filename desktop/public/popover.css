html,
body {
    height: 100%;
    margin: 0;
    overflow: hidden;
    background: transparent;
    cursor: default;
    -webkit-user-select: none;
    user-select: none;
}

/* On the body, so that it also clips the action sheet, which is mounted beside #root. */
body {
    clip-path: inset(0 round 16px);
}

#root {
    display: flex;
    height: 100%;
}

input,
textarea {
    -webkit-user-select: text;
    user-select: text;
}
