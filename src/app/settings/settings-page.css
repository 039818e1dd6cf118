.column,
section {
  display: grid;
  gap: 24px;
}

section {
  gap: 10px;
}

.section-title {
  margin: 0;
}

.note {
  overflow-wrap: anywhere;
}

.result {
  display: flex;
  align-items: center;
  gap: 14px;
}

output {
  font-size: 1.75rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
