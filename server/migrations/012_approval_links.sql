-- The review link whose visitors see this approval. The file's readers see every approval.
ALTER TABLE file_approvals
  ADD COLUMN review_link_id uuid REFERENCES review_links ON DELETE SET NULL;
CREATE INDEX ON file_approvals (review_link_id);

-- An existing approval is assigned to its file's only link. One that is older than that link came
-- through a link that has been revoked, so it stays unassigned.
UPDATE file_approvals SET review_link_id = review_links.id
FROM file_versions JOIN review_links USING (file_id)
WHERE file_versions.id = file_approvals.version_id
  AND review_links.created_at <= file_approvals.created_at
  AND NOT EXISTS (
    SELECT FROM review_links AS other_links
    WHERE other_links.file_id = review_links.file_id AND other_links.id <> review_links.id
  );
