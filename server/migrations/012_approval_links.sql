-- The review link whose visitors see this approval. The file's readers see every approval.
ALTER TABLE file_approvals
  ADD COLUMN review_link_id uuid REFERENCES review_links ON DELETE SET NULL;
CREATE INDEX ON file_approvals (review_link_id);
