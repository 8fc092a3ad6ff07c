package homebasis.accounts

import homebasis.http.Refusal
import io.micronaut.http.HttpStatus
import jakarta.inject.Singleton
import org.bouncycastle.crypto.generators.Argon2BytesGenerator
import org.bouncycastle.crypto.params.Argon2Parameters
import java.security.MessageDigest
import java.security.SecureRandom
import java.text.Normalizer
import java.util.Base64
import java.util.concurrent.Semaphore

/** 19 MiB, two passes, one lane. A stored hash names its own cost, so this may be raised. */
private const val COST = "m=19456,t=2,p=1"
private const val SALT_BYTES = 16
private const val HASH_BYTES = 32
private const val HASHES_AT_ONCE = 2

fun wrongPassword(field: String): Refusal =
    Refusal(HttpStatus.FORBIDDEN, "wrong_password", "That password is not right.", field)

/** Argon2id hashes, stored in the PHC string format. */
@Singleton
class Passwords {
    private val random = SecureRandom()
    private val memory = Semaphore(HASHES_AT_ONCE, true)

    fun hash(password: String): String = hash(password, COST, ByteArray(SALT_BYTES).also(random::nextBytes))

    /** Takes as long with no stored hash, so that timing does not tell who has an account. */
    fun matches(password: String, stored: String?): Boolean {
        if (stored == null) return false.also { hash(password) }
        val (cost, salt) = stored.split('$').drop(3)
        val candidate = hash(password, cost, Base64.getDecoder().decode(salt))
        return MessageDigest.isEqual(candidate.toByteArray(), stored.toByteArray())
    }

    private fun hash(password: String, cost: String, salt: ByteArray): String {
        val (memoryKiB, passes, lanes) = cost.split(',').map { it.substringAfter('=').toInt() }
        val parameters = Argon2Parameters.Builder(Argon2Parameters.ARGON2_id)
            .withMemoryAsKB(memoryKiB).withIterations(passes).withParallelism(lanes).withSalt(salt).build()
        // Keyboards differ in how they compose accented letters.
        val typed = Normalizer.normalize(password, Normalizer.Form.NFKC).toByteArray()
        val hash = ByteArray(HASH_BYTES)
        memory.acquire()
        try {
            Argon2BytesGenerator().apply { init(parameters) }.generateBytes(typed, hash)
        } finally {
            memory.release()
        }
        val encode = Base64.getEncoder().withoutPadding()::encodeToString
        return listOf("", "argon2id", "v=19", cost, encode(salt), encode(hash)).joinToString("$")
    }
}
