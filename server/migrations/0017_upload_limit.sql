-- Up Migration

-- Sums a user's recent uploads for the daily limit.
CREATE INDEX media_files_by_uploader ON media_files (uploaded_by, created_at) INCLUDE (size_bytes);
