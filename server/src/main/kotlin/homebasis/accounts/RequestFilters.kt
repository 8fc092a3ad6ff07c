package homebasis.accounts

import homebasis.database.AccountBatcher
import homebasis.database.DATABASE_EXECUTOR
import homebasis.http.ClientAddressResolver
import homebasis.settings.Settings
import io.micronaut.http.HttpHeaders
import io.micronaut.http.HttpRequest
import io.micronaut.http.annotation.FilterMatcher
import io.micronaut.http.annotation.RequestFilter
import io.micronaut.http.annotation.ServerFilter
import io.micronaut.scheduling.TaskExecutors
import io.micronaut.scheduling.annotation.ExecuteOn
import jakarta.inject.Named
import java.util.UUID
import java.util.concurrent.CompletableFuture
import java.util.concurrent.ExecutorService

/** The request attribute that holds the [Caller]. */
const val CALLER = "caller"

/** An IPv6 subscriber controls a whole /64. An IPv4 address is shorter than this prefix, and is used in full. */
private const val NETWORK_PREFIX_BYTES = 8

/** Marks a route that verifies a password or a code, or sends a mail. */
@FilterMatcher
annotation class RateLimitedByClient

/** Requires an access token whose session still exists. */
@ServerFilter("/account", "/account/**", "/properties/**", "/documents/**")
class AuthenticationFilter(
    private val settings: Settings,
    private val signer: TokenSigner,
    private val sessions: Sessions,
    private val rateLimiter: RateLimiter,
    @Named(TaskExecutors.BLOCKING) executor: ExecutorService,
) {
    private val batcher = AccountBatcher(executor, processGroup = ::countSignedInRequests)

    @RequestFilter
    fun authenticateRequest(request: HttpRequest<*>): CompletableFuture<HttpRequest<*>> {
        val header = request.headers[HttpHeaders.AUTHORIZATION]?.takeIf { it.startsWith("Bearer ", ignoreCase = true) }
        val caller = header?.let { signer.verifyAccessToken(it.substringAfter(' ')) } ?: throw UnauthorizedException()
        return batcher.submitCall(caller.userId, caller).thenApply { requestCount ->
            if (requestCount == null) throw UnauthorizedException()
            requestCount.checkLimit()
            request.setAttribute(CALLER, caller)
        }
    }

    private fun countSignedInRequests(callers: List<Caller>): Map<UUID, RequestCount> {
        val userIds = sessions.filterSignedIn(callers).map(Caller::userId).toSet()
        return rateLimiter.countRequests(settings.requestsPerAccount, userIds)
    }
}

@RateLimitedByClient
@ServerFilter("/auth/**", "/account/**")
class ClientRateLimitFilter(
    private val settings: Settings,
    private val addressResolver: ClientAddressResolver,
    private val rateLimiter: RateLimiter,
) {
    @RequestFilter
    @ExecuteOn(DATABASE_EXECUTOR)
    fun countAttempt(request: HttpRequest<*>) {
        val networkPrefix = addressResolver.resolveAddress(request).address.take(NETWORK_PREFIX_BYTES)
        rateLimiter.consumeQuota(settings.attemptsPerClient, networkPrefix.joinToString("."))
    }
}
