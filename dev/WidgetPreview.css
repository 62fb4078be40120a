.widget-preview {
  position: fixed;
  inset: 0 auto 0 0;
  padding: 16px;
  overflow-y: auto;
  background: #e6e0d4;
  font: 13px Roboto-Regular;

  section {
    display: grid;
    grid-template-columns: 158px 158px;
    gap: 0 16px;
  }

  h2 {
    grid-column: 1 / -1;
    margin: 16px 0 8px;
    font: 13px Roboto-Medium;
  }

  article {
    --accent: #221d14;
    display: grid;
    grid-template: auto 1fr auto / 100%;
    align-items: center;
    height: 134px;
    padding: 12px;
    border-radius: 16px;
    background: #f6b12b;
    color: #221d14;
  }

  .dark {
    --accent: #f6b12b;
    background: #241f17;
    color: #f4efe4;
  }

  h3 {
    margin: 0;
    overflow: hidden;
    font: 14px/20px Roboto-Bold;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  h3::before {
    content: '';
    float: left;
    width: 20px;
    height: 20px;
    margin-right: 6px;
    background: var(--accent);
    mask: url('../ios/Shared/Brand.xcassets/Logo.imageset/Logo.svg') center / contain;
  }

  strong {
    color: var(--accent);
    font: 36px Roboto-Bold;
  }

  footer {
    font-family: Roboto-Medium;
  }
}
