body {
    background: #3f3f46;
}
aside {
    color: white;
    font-family: Inter_600SemiBold, sans-serif;
}
.lock-screen {
    position: fixed;
    inset: 0;
    display: flex;
    flex-direction: column;
    gap: 12px;
    box-sizing: border-box;
    padding: 96px 16px;
    background: linear-gradient(#1e293b, #020617);
}
.lock-screen time {
    margin-bottom: 120px;
    font:
        88px Inter_800ExtraBold,
        sans-serif;
    text-align: center;
}
.lock-screen article {
    display: grid;
    gap: 6px;
    padding: 20px;
    border-radius: 24px;
    background: #0a0a0a;
}
.lock-screen p {
    display: flex;
    align-items: center;
    justify-content: space-between;
    margin: 0;
}
.lock-screen small {
    color: #a3a3a3;
}
.lock-screen strong {
    font:
        28px Inter_800ExtraBold,
        sans-serif;
}
.lock-screen progress {
    width: 100%;
}
.lock-screen button {
    height: 44px;
    padding: 0 16px;
    border: 0;
    border-radius: 22px;
    background: white;
    font: inherit;
}
.last-cue {
    display: none;
}

/* A narrow window is the phone, and the closed panel is a drawer handle on its top edge. */
@media (max-width: 759px) {
    body .lil-gui.lil-root.lil-closed {
        --title-height: 14px;
        right: calc(50% - 26px);
        width: 52px;
        opacity: 0.6;
    }
}

@media (min-width: 760px) {
    body #root,
    .lock-screen {
        position: fixed;
        inset: 0 300px 0 0;
        width: 390px;
        height: min(844px, 100%);
        margin: auto;
        overflow: hidden;
        border-radius: 32px;
    }
    .last-cue {
        position: fixed;
        right: 15px;
        bottom: 16px;
        display: block;
        width: 300px;
    }
}
