html,
body {
    height: 100%;
    margin: 0;
    overflow: hidden;
    background: transparent;
    cursor: default;
    scrollbar-color: #88888899 transparent;
    -webkit-user-select: none;
    user-select: none;
}

/* On the body, so that it also clips the action sheet, which is mounted beside #root. */
body {
    clip-path: inset(0 round 16px);
}

/* Separates the popover from a desktop of the same colour, such as the card's own wallpaper. */
body::after {
    content: '';
    position: fixed;
    inset: 0;
    border: 1px solid #88888855;
    border-radius: 16px;
    pointer-events: none;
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

/* A solid outline follows rounded corners. This blue has a contrast of 3:1 with the light and the dark themes. */
:focus-visible:not(input, textarea) {
    outline: 2px solid #2f7ff0;
    outline-offset: 2px;
}
