/* What a phone's notification tray and a car's screen would draw. */
.preview .notification,
.preview .car .row {
  display: grid;
  border-radius: 12px;
  text-align: left;
}

.preview .notification {
  background: #e8f6ee;
}

.preview .car {
  display: grid;
  gap: 4px;
  padding: 12px;
  border-radius: 16px;
  background: #0a0e0d;
  color: #e8efec;
}

.preview .car header {
  display: flex;
  align-items: center;
  gap: 4px;
}

.preview .car h2 {
  margin: 8px;
  font-size: 18px;
}

.preview .car button {
  background: #1f2625;
}

.preview .car button:disabled {
  background: none;
  cursor: default;
}

.preview .car .action {
  background: #2ea664;
  color: #04170d;
  font-weight: 700;
}
