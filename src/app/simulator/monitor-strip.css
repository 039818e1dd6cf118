:host {
  display: block;
  border-top: 1px solid var(--line);
  container-type: inline-size;
}

dl {
  display: grid;
  grid-template-columns: repeat(5, minmax(0, 1fr));
  gap: clamp(4px, 0.8vh, 10px) 0;
  padding: 5px 2px 0;
  line-height: 1.05;
  text-align: center;
  white-space: nowrap;
}

dt {
  color: var(--muted);
  font-size: clamp(11.5px, min(3.1cqw, 1.7vh), 14px);
  font-weight: 600;
}

b {
  display: block;
  color: #fff;
  font-size: clamp(18px, min(5.4cqw, 2.8vh), 30px);
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

small {
  display: block;
  color: var(--muted);
  font-size: clamp(10px, min(2.4cqw, 1.5vh), 13px);
}
