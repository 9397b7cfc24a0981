html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #0b0d12;
  color-scheme: dark;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* Phones draw neither scroll bars nor a focus ring around text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* The safe area is measured from env(safe-area-inset-*), which is zero in a desktop browser. */
[style*="safe-area-inset"] {
  padding: 20px 0 0 !important;
}

@media (min-height: 780px) {
  [style*="safe-area-inset"] {
    padding: 47px 0 34px !important;
  }
}

#root.desktop {
  overflow: auto;
  background: radial-gradient(circle at 50% 30%, #1f2531, #07080c 75%);
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: 844px;
  margin: auto;
  overflow: hidden;
  border: 8px solid #000;
  border-radius: 56px;
  box-shadow: 0 0 0 2px #2b3342;
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

/* The camera cutout and the home indicator. */
.phone::before,
.phone::after {
  content: "";
  position: absolute;
  left: 50%;
  border-radius: 16px;
  transform: translateX(-50%);
  pointer-events: none;
}

.phone::before {
  top: 10px;
  width: 112px;
  height: 30px;
  background: #000;
}

.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #f3f6fa;
}

.build-error {
  align-items: center;
  padding: 0 20px;
  color: #ff8a8a;
  font: 15px/21px Onest-Regular;
}

.notification {
  position: fixed;
  inset: 48px 10px auto;
  z-index: 100000;
  display: grid;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #e9edf3;
  box-shadow: 0 8px 24px #0008;
  color: #0b0d12;
  font: 14px/19px Onest-Regular;
  text-align: left;
  cursor: pointer;
}

.notification strong {
  font: 14px/19px Onest-SemiBold;
}
