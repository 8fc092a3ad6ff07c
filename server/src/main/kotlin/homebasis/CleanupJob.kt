package homebasis

import homebasis.accounts.AccountDeletion
import homebasis.accounts.MailVerifications
import homebasis.accounts.RateLimiter
import homebasis.accounts.Sessions
import homebasis.files.FileRemovals
import homebasis.files.FileStore
import io.micronaut.scheduling.annotation.Scheduled
import jakarta.inject.Singleton

/** Completes deletions that a crash interrupted, and removes expired rows. Servers may run it concurrently. */
@Singleton
class CleanupJob(
    private val accountDeletion: AccountDeletion,
    private val fileRemovals: FileRemovals,
    private val fileStore: FileStore,
    private val sessions: Sessions,
    private val verifications: MailVerifications,
    private val rateLimiter: RateLimiter,
) {
    @Scheduled(initialDelay = "10m", fixedDelay = "10m")
    fun runCleanup() {
        accountDeletion.purgeDeletedAccounts()
        fileRemovals.processAllRemovals()
        fileStore.removeOrphanedTemporaryFiles()
        sessions.removeExpired()
        verifications.removeExpired()
        rateLimiter.removeExpired()
    }
}
