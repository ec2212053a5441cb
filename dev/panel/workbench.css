.workbench {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  background: var(--well);
  color: var(--ink);
  color-scheme: light dark;
  font:
    13px/18px Inter_400Regular,
    sans-serif;
}
.workbench .handle {
  height: 24px;
  color: var(--soft);
  font-size: 11px;
}
.phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: clip;
}

.panel {
  position: fixed;
  inset: 24px 0 0;
  z-index: 1;
  padding: 16px;
  overflow-y: auto;
  background: var(--well);
}
.panel h2 {
  font:
    20px/28px Inter_600SemiBold,
    sans-serif;
}
.panel h3 {
  font-family: Inter_600SemiBold, sans-serif;
}
.panel p {
  color: var(--soft);
}
.panel :is(h3, p, ul) {
  width: 100%;
}
.panel code {
  color: var(--ink);
  font-family: IBMPlexMono_500Medium, monospace;
}
.panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 10px;
  align-items: center;
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--rule);
}
.panel :is(label, li) {
  display: flex;
  gap: 6px;
  align-items: center;
  max-width: 100%;
}
.panel li {
  justify-content: space-between;
  margin-bottom: 4px;
}
.panel :is(button, select, textarea),
.panel ::file-selector-button {
  padding: 5px 10px;
  border: 1px solid var(--rule);
  background: var(--sheet);
  color: var(--ink);
}
.panel input {
  min-width: 0;
  accent-color: var(--accent);
}

.workbench .date-picker {
  height: 48px;
  padding: 0 12px;
  border: 1px solid var(--rule);
  background: var(--well);
  font-size: 16px;
}

@media (width < 860px) {
  [data-panel='folded'] .panel {
    display: none;
  }
}

@media (width >= 860px) {
  .workbench {
    flex-direction: row;
    gap: 24px;
    align-items: center;
    justify-content: center;
  }
  .workbench .handle {
    display: none;
  }
  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 48px);
    border-radius: 24px;
    outline: 8px solid var(--ink);
  }
  .panel {
    position: static;
    width: 440px;
    max-height: 100vh;
  }
}

/* Shows only once starting has taken too long to be anything else. */
.waiting {
  margin: auto;
  font-family: sans-serif;
  animation: appear 3s step-end;
}
@keyframes appear {
  from {
    opacity: 0;
  }
}
