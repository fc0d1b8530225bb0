-- The day on which an admin corrected the holder's name, which can be done once.
ALTER TABLE certificates ADD corrected_on date;
